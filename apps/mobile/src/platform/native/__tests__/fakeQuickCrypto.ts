import nacl from 'tweetnacl';

// The `xsalsa20-poly1305` cipher of react-native-quick-crypto, after XSalsa20Poly1305Cipher.cpp.

export { Buffer } from 'node:buffer';

const TAG_LENGTH = 16;

class BufferingCipher {
  protected input = Buffer.alloc(0);
  protected tag: Uint8Array | null = null;

  constructor(
    algorithm: string,
    protected readonly key: Uint8Array,
    protected readonly nonce: Uint8Array,
  ) {
    if (algorithm !== 'xsalsa20-poly1305') throw new TypeError(`unknown cipher type ${algorithm}`);
    if (key.length !== 32) throw new RangeError(`Invalid key length ${key.length}`);
  }

  update(data: Uint8Array): Buffer {
    this.input = Buffer.concat([this.input, data]);
    return Buffer.alloc(0);
  }
}

class Cipher extends BufferingCipher {
  final(): Buffer {
    const box = nacl.secretbox(new Uint8Array(this.input), this.nonce, this.key);
    this.tag = box.subarray(0, TAG_LENGTH);
    return Buffer.from(box.subarray(TAG_LENGTH));
  }

  getAuthTag(): Buffer {
    if (!this.tag) throw new Error('getAuthTag must be called after final()');
    return Buffer.from(this.tag);
  }
}

class Decipher extends BufferingCipher {
  setAuthTag(tag: Uint8Array): void {
    if (tag.length !== TAG_LENGTH) throw new Error(`tag must be 16 bytes, got ${tag.length}`);
    this.tag = tag;
  }

  final(): Buffer {
    // The library returns before it verifies the tag of an empty message.
    if (this.input.length === 0) return Buffer.alloc(0);
    const box = Buffer.concat([this.tag ?? Buffer.alloc(TAG_LENGTH), this.input]);
    const plaintext = nacl.secretbox.open(new Uint8Array(box), this.nonce, this.key);
    if (!plaintext) throw new Error('decryption failed - authentication tag mismatch');
    return Buffer.from(plaintext);
  }
}

type CipherArguments = ConstructorParameters<typeof BufferingCipher>;

export const createCipheriv = (...cipherArguments: CipherArguments) =>
  new Cipher(...cipherArguments);
export const createDecipheriv = (...cipherArguments: CipherArguments) =>
  new Decipher(...cipherArguments);
