export interface Dimensions {
  width: number;
  height: number;
}

/** Scales down to fit within `bounds`, keeping the aspect ratio. Never scales up. */
export function fitDimensions({ width, height }: Dimensions, bounds: Dimensions): Dimensions {
  const scale = Math.min(1, bounds.width / width, bounds.height / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
