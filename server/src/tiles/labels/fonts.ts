import {createRequire} from 'node:module';

import {createCanvas, GlobalFonts} from '@napi-rs/canvas';

import {FONT_WEIGHTS, type LabelStyle} from './labelStyles.js';

for (const weight of FONT_WEIGHTS) {
  GlobalFonts.registerFromPath(
    createRequire(import.meta.url).resolve(
      `pretendard-std/dist/public/static/PretendardStd-${weight}.otf`,
    ),
    `Pretendard${weight}`,
  );
}

const measuringContext = createCanvas(1, 1).getContext('2d');

export function getFont(style: LabelStyle): string {
  return `${style.sizePoints}px Pretendard${style.weight}`;
}

export function measureTextWidth(text: string, style: LabelStyle): number {
  measuringContext.font = getFont(style);
  return measuringContext.measureText(text).width;
}
