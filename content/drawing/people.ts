import type { Colour } from './surface';

/** Everyone shares one skeleton, so any of them can perform any motion. */
export interface Person {
  build: 'man' | 'woman';
  /** Added to the front of the waist, in centimetres. */
  belly: number;
  skin: Colour;
  hair: Colour;
  hairstyle: 'short' | 'balding' | 'bob' | 'bun' | 'curls';
  shirt: Colour;
  trousers: Colour;
  beard?: boolean;
  glasses?: boolean;
}

export const PEOPLE: Person[] = [
  {
    build: 'man',
    belly: 1.5,
    skin: 0x9c6644,
    hair: 0xd9d9de,
    hairstyle: 'short',
    beard: true,
    shirt: 0x7c4be0,
    trousers: 0x585866,
  },
  {
    build: 'woman',
    belly: 0.5,
    skin: 0xf1c3a2,
    hair: 0xb9a58c,
    hairstyle: 'bob',
    glasses: true,
    shirt: 0x8b5cf6,
    trousers: 0x4a5774,
  },
  {
    build: 'man',
    belly: 0,
    skin: 0xd9a276,
    hair: 0x35302f,
    hairstyle: 'short',
    shirt: 0x6d5bd6,
    trousers: 0x5b5b68,
  },
  {
    build: 'woman',
    belly: 1,
    skin: 0x8f5b3e,
    hair: 0x2f2a2e,
    hairstyle: 'curls',
    shirt: 0x9b72f7,
    trousers: 0x555564,
  },
  {
    build: 'man',
    belly: 2.5,
    skin: 0xefb99a,
    hair: 0xc6c6ce,
    hairstyle: 'balding',
    glasses: true,
    shirt: 0x7550d8,
    trousers: 0x4f5d7a,
  },
  {
    build: 'woman',
    belly: 0,
    skin: 0xc98f66,
    hair: 0x5d4136,
    hairstyle: 'bun',
    shirt: 0x8b55dc,
    trousers: 0x5b5b6b,
  },
  {
    build: 'woman',
    belly: 1.5,
    skin: 0xe3b68c,
    hair: 0x9c9ca8,
    hairstyle: 'bun',
    shirt: 0x7c5cf0,
    trousers: 0x585866,
  },
];
