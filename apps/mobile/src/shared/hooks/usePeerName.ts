const DEFAULT_PEER_NAME = { peerName: 'Your person', midSentencePeerName: 'your person' };

/** The only source of the name under which the peer appears after pairing. */
export function usePeerName() {
  return DEFAULT_PEER_NAME;
}
