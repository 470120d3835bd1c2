#!/bin/sh
# Regenerates the committed samples. Needs an ffmpeg built with librsvg, libx264 and libflite.
set -eu
cd "$(dirname "$0")"

for source in *.svg; do
  ffmpeg -v error -y -i "$source" -pix_fmt yuvj420p -q:v 3 -bitexact "../${source%.svg}.jpg"
done

ffmpeg -v error -y -i sunset.svg \
  -f lavfi -i 'anoisesrc=color=brown:seed=1:amplitude=0.3,tremolo=f=0.3:d=0.8' \
  -vf "scale=3200:-1,zoompan=z='1+on/600':x='(iw-iw/zoom)*0.65':y='(ih-ih/zoom)*0.6':d=144:s=800x600:fps=24" \
  -t 6 -c:v libx264 -crf 26 -pix_fmt yuv420p -c:a aac -b:a 32k -movflags +faststart ../video.mp4

ffmpeg -v error -y \
  -f lavfi -i "flite=voice=slt:text='Hi. I just landed. The sea is right outside the window, and the sun is going down. I wish you were here. Call me after dinner.'" \
  -af apad -t 8 -c:a aac -b:a 32k -movflags +faststart ../voice.m4a
