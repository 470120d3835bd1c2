declare module '*.wasm' {
  const assetUrl: string;
  export default assetUrl;
}

declare module '*.jpg' {
  const asset: { uri: string };
  export default asset;
}

declare module '*.mp4' {
  const assetUrl: string;
  export default assetUrl;
}

declare module '*.m4a' {
  const assetUrl: string;
  export default assetUrl;
}
