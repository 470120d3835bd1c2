/**
 * Recomputes the formulas of docs/protocol.md with Node's hashes and noble's X25519, and none of the
 * modules under test. A failure means that this version cannot communicate with earlier ones.
 */
import { createHash, createHmac, hkdfSync } from 'node:crypto';

import { x25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { ml_kem768_x25519 as hybridKem } from '@noble/post-quantum/hybrid.js';
import { base32crockford } from '@scure/base';
import { box, secretbox } from 'tweetnacl';

import { encryptTypingUpdate, generateKeyPair, hashPairingCode, type PairingRole } from '..';
import { getMatchResult, runHandshakePair } from './support/handshake';
import { Party } from './support/parties';

const ROOM_ID = '44444444-4444-4444-8444-444444444444';
const CODE = 'absent absolute absorb abstract absurd accent';
const SECRET_HASH = new Uint8Array(32).fill(9);
const PADDED_TEXT = Uint8Array.of(0, 0, 0, 2, ...utf8ToBytes('hi'), ...new Uint8Array(250));

function encodeInputs(inputs: Uint8Array[]): Uint8Array {
  const encodeLength = ({ length }: Uint8Array) => Uint8Array.of(0, 0, length >> 8, length & 0xff);
  return concatBytes(...inputs.flatMap((input) => [encodeLength(input), input]));
}

function deriveBytes(label: string, inputs: Uint8Array[], salt: Uint8Array | '' = '', length = 32) {
  return new Uint8Array(
    hkdfSync('sha256', encodeInputs(inputs), salt, `sotto/v1/${label}`, length),
  );
}

function computeMac(key: Uint8Array, message: Uint8Array): Uint8Array {
  return createHmac('sha256', key).update(message).digest();
}

function decryptBox(ciphertext: Uint8Array, nonce: Uint8Array, key: Uint8Array): Uint8Array {
  const plaintext = secretbox.open(ciphertext, nonce, key);
  if (plaintext === null) throw new Error('the documented key does not decrypt the ciphertext');
  return plaintext;
}

/** Runs a handshake, recovers its KEM seed from the random generator, and rederives its keys. */
async function recordHandshake() {
  const shared = {
    roomId: ROOM_ID,
    codeWords: CODE.split(' '),
    deriveArgon2id: async () => SECRET_HASH,
  };
  const initiator = { ...shared, deviceKeyPair: generateKeyPair() };
  const joiner = { ...shared, deviceKeyPair: generateKeyPair() };
  const randomSpy = jest.spyOn(globalThis.crypto, 'getRandomValues');
  const { getSentMessage, ...outcomes } = await runHandshakePair({ initiator, joiner });
  const kemPublicKeyHex = bytesToHex(getSentMessage('initiatorHello').slice(71, 1287));
  const kemSeed = randomSpy.mock.calls
    .flatMap(([bytes]) => (bytes instanceof Uint8Array && bytes.length === 32 ? [bytes] : []))
    .find((bytes) => bytesToHex(hybridKem.getPublicKey(bytes)) === kemPublicKeyHex);
  randomSpy.mockRestore();
  if (kemSeed === undefined) throw new Error('the KEM seed did not come from getRandomValues');

  const names = ['initiatorHello', 'joinerHello', 'encapsulation', 'nonceReveal'] as const;
  const transcript = [
    ...['sotto/v1/transcript', ROOM_ID].map(utf8ToBytes),
    ...names.map(getSentMessage),
  ];
  const transcriptHash = createHash('sha256').update(encodeInputs(transcript)).digest();
  const secrets = [
    hybridKem.decapsulate(getSentMessage('encapsulation').slice(3, 1123), kemSeed),
    box.before(joiner.deviceKeyPair.publicKey, initiator.deviceKeyPair.privateKey),
    utf8ToBytes(CODE),
  ];
  const deriveKey = (label: string) => deriveBytes(label, secrets, transcriptHash);
  const rootKey = deriveBytes('root-key', [deriveKey('root'), SECRET_HASH]);
  return { outcomes, getSentMessage, deriveKey, rootKey };
}

describe('the documented formula', () => {
  let handshake: Awaited<ReturnType<typeof recordHandshake>>;

  /** Encrypts "hi" as the first message of `role`, and decrypts it with `chainKey`. */
  function decryptFirstEnvelope(role: PairingRole, chainKey: Uint8Array): Uint8Array {
    const { sessionKey, ratchetState } = getMatchResult(handshake.outcomes[role]);
    const sender = new Party(role, sessionKey, ratchetState);
    const { envelopeId, ciphertext, nonce } = sender.encryptText('hi');
    const headerAndBody = decryptBox(
      ciphertext,
      nonce,
      deriveBytes(`envelope/${role}`, [sessionKey]),
    );
    const associatedData = concatBytes(headerAndBody.slice(0, 40), utf8ToBytes(envelopeId));
    const innerKey = computeMac(computeMac(chainKey, Uint8Array.of(1)), associatedData);
    return decryptBox(headerAndBody.slice(40), nonce, innerKey);
  }

  beforeAll(async () => {
    handshake = await recordHandshake();
  });

  it('gives the code hash', () => {
    const expected = bytesToHex(deriveBytes('room', [utf8ToBytes(CODE)]));

    expect(hashPairingCode(CODE.split(' '))).toBe(expected);
  });

  it('gives the session key', () => {
    const expected = deriveBytes('session-key', [handshake.deriveKey('session'), SECRET_HASH]);

    expect(getMatchResult(handshake.outcomes.joiner).sessionKey).toEqual(expected);
  });

  it('gives the fingerprint', () => {
    const expected = base32crockford.encode(handshake.deriveKey('fingerprint').slice(0, 5));

    expect(getMatchResult(handshake.outcomes.joiner).fingerprint).toBe(expected);
  });

  it.each([
    ['smp1', 'initiator', 192],
    ['smp2', 'joiner', 352],
  ] as const)('decrypts %s from the %s', (name, role, bodyLength) => {
    const message = handshake.getSentMessage(name);
    const key = handshake.deriveKey(`smp-transport/${role}`);

    expect(decryptBox(message.slice(27), message.slice(3, 27), key)).toHaveLength(bodyLength);
  });

  it("decrypts the joiner's first envelope", () => {
    const chainKey = deriveBytes('joiner-chain', [handshake.rootKey]);

    expect(decryptFirstEnvelope('joiner', chainKey)).toEqual(PADDED_TEXT);
  });

  it("decrypts the initiator's first envelope", () => {
    const { sendingChain } = getMatchResult(handshake.outcomes.initiator).ratchetState;
    if (sendingChain === null) throw new Error('the initiator has no sending chain');
    const joinerPublicKey = handshake.getSentMessage('encapsulation').slice(1123, 1155);
    const dhOutput = x25519.getSharedSecret(sendingChain.keyPair.privateKey, joinerPublicKey);
    const ratchetRootKey = deriveBytes('ratchet-root', [handshake.rootKey]);
    const chainKey = deriveBytes('ratchet', [dhOutput], ratchetRootKey, 64).slice(32);

    expect(decryptFirstEnvelope('initiator', chainKey)).toEqual(PADDED_TEXT);
  });

  it.each(['initiator', 'joiner'] as const)('decrypts a typing update from the %s', (role) => {
    const { sessionKey } = getMatchResult(handshake.outcomes[role]);
    const key = deriveBytes(`typing/${role}`, [sessionKey]);

    const { ciphertext, nonce } = encryptTypingUpdate({ sessionKey, role }, PADDED_TEXT);

    expect(decryptBox(ciphertext, nonce, key)).toEqual(PADDED_TEXT);
  });
});
