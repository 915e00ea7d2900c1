import type {Tokens} from '@wellness/core';

export interface TokenVault {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<unknown>;
  remove(): Promise<unknown>;
}
