import { INITIAL_TIME_SEC, RIBBON_COLORS, RIBBON_COUNT, RIBBON_SHADER_SOURCE } from "@/visualizer/ribbonShader";

const SIDE_LENGTH = 64;

/** Draws one ribbon, and returns the brightest pixel of the center column. */
function findBrightestPixel(ribbonIndex, level) {
    const brightness = Array.from({ length: RIBBON_COUNT }, (_, index) => (index === ribbonIndex ? level : 0));
    const uniforms = [SIDE_LENGTH, SIDE_LENGTH, INITIAL_TIME_SEC, ...brightness, ...RIBBON_COLORS];
    const paint = new CanvasKit.Paint();
    paint.setShader(CanvasKit.RuntimeEffect.Make(RIBBON_SHADER_SOURCE).makeShader(uniforms));
    const surface = CanvasKit.MakeSurface(SIDE_LENGTH, SIDE_LENGTH);
    surface.getCanvas().drawPaint(paint);
    const bytes = surface.getCanvas().readPixels(SIDE_LENGTH / 2, 0, { ...surface.imageInfo(), width: 1 });
    const pixels = Array.from({ length: SIDE_LENGTH }, (_, y) => {
        const [red, green, blue] = bytes.subarray(y * 4);
        return { y, red, blue, sum: red + green + blue };
    });
    return pixels.reduce((brightest, pixel) => (pixel.sum > brightest.sum ? pixel : brightest));
}

test("the sub ribbon lies below the dust ribbon", () => {
    expect(findBrightestPixel(0, 1).y).toBeGreaterThan(findBrightestPixel(9, 1).y);
});

test("a ribbon has its layer's color", () => {
    const pad = findBrightestPixel(2, 1);
    const field = findBrightestPixel(8, 1);

    expect([pad.blue > pad.red, field.red > field.blue]).toEqual([true, true]);
});

test("a silent layer leaves the sky dark", () => {
    expect(findBrightestPixel(2, 0).sum).toBeLessThan(40);
});
