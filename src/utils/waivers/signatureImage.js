import { PaintStyle, Skia, StrokeCap, StrokeJoin, TextAlign } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { fontAssets, textStyles } from '../../theme';
import { lightColors } from '../../theme/colors';

export const SIGNATURE_STROKE_WIDTH = 2.5;

const IMAGE_WIDTH = 900;
const IMAGE_HEIGHT = 360;
const IMAGE_PADDING = 36;
const MAX_PATH_SCALE = 3;
const TYPED_NAME_FONT_SIZE = 56;

export const SIGNATURE_ASPECT_RATIO = IMAGE_WIDTH / IMAGE_HEIGHT;

/** Draws `svgPath` centred, scaled to fit the image. */
function drawSignaturePath(canvas, svgPath) {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  const { x, y, width, height } = path.computeTightBounds();
  const scale = Math.min(
    (IMAGE_WIDTH - 2 * IMAGE_PADDING) / width,
    (IMAGE_HEIGHT - 2 * IMAGE_PADDING) / height,
    MAX_PATH_SCALE,
  );

  const paint = Skia.Paint();
  paint.setColor(Skia.Color(lightColors.onPaper));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(SIGNATURE_STROKE_WIDTH);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);

  canvas.translate(IMAGE_WIDTH / 2, IMAGE_HEIGHT / 2);
  canvas.scale(scale, scale);
  canvas.translate(-x - width / 2, -y - height / 2);
  canvas.drawPath(path, paint);
}

async function loadFontProvider(fontFamily) {
  const [asset] = await Asset.loadAsync(fontAssets[fontFamily]);
  const fontData = await Skia.Data.fromURI(asset.localUri);
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(fontData), fontFamily);
  return fontProvider;
}

/** Draws `name` as a paragraph, which wraps and falls back to system fonts for other scripts. */
async function drawTypedName(canvas, name) {
  const { fontFamily } = textStyles.body;
  const fontProvider = await loadFontProvider(fontFamily);
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, fontProvider)
    .pushStyle({
      color: Skia.Color(lightColors.onPaper),
      fontFamilies: [fontFamily],
      fontSize: TYPED_NAME_FONT_SIZE,
    })
    .addText(name)
    .build();
  paragraph.layout(IMAGE_WIDTH - 2 * IMAGE_PADDING);
  paragraph.paint(canvas, IMAGE_PADDING, (IMAGE_HEIGHT - paragraph.getHeight()) / 2);
}

/**
 * Renders a signature to a base64 PNG, dark on white.
 *
 * @param {{mode: 'drawn'|'typed', content: string}} signature `content` is an SVG path or a name.
 */
export async function renderSignaturePng({ mode, content }) {
  const surface = Skia.Surface.Make(IMAGE_WIDTH, IMAGE_HEIGHT);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(lightColors.paper));
  if (mode === 'typed') {
    await drawTypedName(canvas, content);
  } else {
    drawSignaturePath(canvas, content);
  }
  surface.flush();
  return surface.makeImageSnapshot().encodeToBase64();
}
