/** The eight handshake messages. docs/protocol.md lists their byte layouts. */
import { type Codec, createBytesCodec, createStructCodec } from '../primitives/codec';
import { HASH_LENGTH } from '../primitives/kdf';
import { createEncryptedCodec } from '../primitives/secretbox';
import { X25519_KEY_LENGTH } from '../primitives/x25519';
import type { PairingRole } from '../role';
import {
  smpMessage1Codec,
  smpMessage2Codec,
  smpMessage3Codec,
  smpMessage4Codec,
} from '../smp/messages';
import { createFrameCodec, type HandshakeStep } from './framing';

const UUID_TEXT_LENGTH = 36;
const NONCE_LENGTH = 24;
const KEM_PUBLIC_KEY_LENGTH = 1216;
const KEM_CIPHERTEXT_LENGTH = 1120;

const helloFields = {
  deviceId: createBytesCodec(UUID_TEXT_LENGTH),
  devicePublicKey: createBytesCodec(X25519_KEY_LENGTH),
};

export const initiatorHelloCodec = createFrameCodec(
  'hello',
  'initiator',
  createStructCodec({
    ...helloFields,
    kemPublicKey: createBytesCodec(KEM_PUBLIC_KEY_LENGTH),
    nonceCommitment: createBytesCodec(HASH_LENGTH),
  }),
);

export const joinerHelloCodec = createFrameCodec('hello', 'joiner', createStructCodec(helloFields));

export const encapsulationCodec = createFrameCodec(
  'encapsulation',
  'joiner',
  createStructCodec({
    kemCiphertext: createBytesCodec(KEM_CIPHERTEXT_LENGTH),
    ratchetPublicKey: createBytesCodec(X25519_KEY_LENGTH),
    nonce: createBytesCodec(NONCE_LENGTH),
  }),
);

export const nonceRevealCodec = createFrameCodec(
  'nonceReveal',
  'initiator',
  createBytesCodec(NONCE_LENGTH),
);

/** The SMP messages of one handshake, encrypted with one key per direction. */
export function createSmpFrameCodecs(deriveKey: (label: string) => Uint8Array) {
  const keys = {
    initiator: deriveKey('smp-transport/initiator'),
    joiner: deriveKey('smp-transport/joiner'),
  };
  const createCodec = <T>(step: HandshakeStep, senderRole: PairingRole, bodyCodec: Codec<T>) =>
    createFrameCodec(step, senderRole, createEncryptedCodec(keys[senderRole], bodyCodec));
  return {
    smp1: createCodec('smp1', 'initiator', smpMessage1Codec),
    smp2: createCodec('smp2', 'joiner', smpMessage2Codec),
    smp3: createCodec('smp3', 'initiator', smpMessage3Codec),
    smp4: createCodec('smp4', 'joiner', smpMessage4Codec),
  };
}
