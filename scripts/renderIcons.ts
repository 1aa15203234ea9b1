// Draws the app's icons and default cover with the visualizer's shader.
import { writeFileSync } from "node:fs";
import initializeCanvasKit, { type Canvas, type CanvasKit, type Paint } from "canvaskit-wasm/full";
import { INITIAL_TIME_SEC, RIBBON_COLORS, RIBBON_SHADER_SOURCE } from "@/visualizer/ribbonShader";

// Drawing in few units keeps the ribbons' cores thick enough for a home screen.
const SIDE_LENGTH = 128;
const RIBBON_BRIGHTNESS = [1.3, 0, 1.7, 0, 1, 0, 0, 0, 1.2, 0];

function createRibbonPaint(canvasKit: CanvasKit): Paint {
    const effect = canvasKit.RuntimeEffect.Make(RIBBON_SHADER_SOURCE);
    if (!effect) {
        throw new Error("RIBBON_SHADER_SOURCE does not compile");
    }
    const paint = new canvasKit.Paint();
    paint.setAntiAlias(true);
    paint.setShader(
        effect.makeShader([SIDE_LENGTH, SIDE_LENGTH, INITIAL_TIME_SEC, ...RIBBON_BRIGHTNESS, ...RIBBON_COLORS]),
    );
    return paint;
}

function drawMonochromeRibbons(canvasKit: CanvasKit, canvas: Canvas): void {
    const path = canvasKit.Path.MakeFromSVGString(
        "M14 42C44 14 76 56 114 30M14 72C48 42 78 82 114 60M14 100C52 74 80 108 114 90",
    );
    if (!path) {
        throw new Error("The monochrome icon's SVG path does not parse");
    }
    const paint = new canvasKit.Paint();
    paint.setAntiAlias(true);
    paint.setColor(canvasKit.WHITE);
    paint.setStyle(canvasKit.PaintStyle.Stroke);
    paint.setStrokeCap(canvasKit.StrokeCap.Round);
    paint.setStrokeWidth(11);
    canvas.drawPath(path, paint);
}

async function main(): Promise<void> {
    const canvasKit = await initializeCanvasKit();
    const ribbonPaint = createRibbonPaint(canvasKit);

    const writeImage = (filePath: string, sidePixelCount: number, drawImage: (canvas: Canvas) => void): void => {
        const surface = canvasKit.MakeSurface(sidePixelCount, sidePixelCount);
        if (!surface) {
            throw new Error(`Cannot create a surface of ${sidePixelCount} px`);
        }
        surface.getCanvas().scale(sidePixelCount / SIDE_LENGTH, sidePixelCount / SIDE_LENGTH);
        drawImage(surface.getCanvas());
        const format = filePath.endsWith(".jpg") ? canvasKit.ImageFormat.JPEG : canvasKit.ImageFormat.PNG;
        const bytes = surface.makeImageSnapshot().encodeToBytes(format, 90);
        if (!bytes) {
            throw new Error(`Cannot encode ${filePath}`);
        }
        writeFileSync(filePath, bytes);
    };

    const radius = SIDE_LENGTH / 2;
    writeImage("assets/icons/icon.png", 1024, (canvas) => canvas.drawPaint(ribbonPaint));
    writeImage("assets/icons/splash.png", 512, (canvas) => canvas.drawCircle(radius, radius, radius, ribbonPaint));
    writeImage("assets/icons/notification.png", 96, (canvas) => drawMonochromeRibbons(canvasKit, canvas));
    writeImage("assets/covers/soundscape.jpg", 768, (canvas) => canvas.drawPaint(ribbonPaint));
}

void main();
