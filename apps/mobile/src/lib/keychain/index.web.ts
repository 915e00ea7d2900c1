import type {Tokens} from '@wellness/core';
import {storedValue} from '../storage';
import type {TokenVault} from './contract';

// A browser has no keychain. The content security policy keeps other scripts away from these.
export const tokenVault: TokenVault = storedValue<Tokens>('tokens');
