/** The initiator creates the pairing code and the joiner enters it. */
export type PairingRole = 'initiator' | 'joiner';

export function getPeerRole(role: PairingRole): PairingRole {
  return role === 'initiator' ? 'joiner' : 'initiator';
}
