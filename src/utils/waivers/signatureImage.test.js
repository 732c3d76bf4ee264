import { Skia } from '@shopify/react-native-skia';

import { mockSignatureFont } from '../../../test/signature';

import { renderSignaturePng } from './signatureImage';

function countDarkPixels(base64Png) {
  const channels = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64Png)).readPixels();
  return channels.filter((value, index) => index % 4 === 0 && value < 128).length;
}

describe('renderSignaturePng', () => {
  it('encodes a PNG', async () => {
    const base64Png = await renderSignaturePng({ mode: 'drawn', content: 'M0 0L80 40' });

    expect(Buffer.from(base64Png, 'base64').toString('ascii', 1, 4)).toBe('PNG');
  });

  it.each([
    ['a horizontal line', 'M10 50L200 50'],
    ['a stroke that left the pad', 'M-900 -900L-300 -500'],
  ])('keeps %s inside the image', async (_description, content) => {
    expect(countDarkPixels(await renderSignaturePng({ mode: 'drawn', content }))).toBeGreaterThan(
      500,
    );
  });

  it('draws a typed name', async () => {
    mockSignatureFont();

    expect(
      countDarkPixels(await renderSignaturePng({ mode: 'typed', content: 'Zoë Okafor' })),
    ).toBeGreaterThan(500);
  });
});
