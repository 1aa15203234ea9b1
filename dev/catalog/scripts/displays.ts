import { createSeededRandom, type Random } from "@/utils/random";

interface Canvas {
    width: number;
    height: number;
    random: Random;
}

/** Joins drawShape(position, index) for count positions that are evenly spaced between 0 and 1. */
function repeatShape(count: number, drawShape: (position: number, index: number) => string): string {
    const length = Math.round(count);
    return Array.from({ length }, (_, index) => drawShape((index + 0.5) / length, index)).join(" ");
}

function drawBar(x: number, top: number, bottom: number, thickness: number, opacity: number): string {
    return `<path d="M${x} ${top}V${bottom}" stroke-width="${thickness}" opacity="${opacity}"/>`;
}

function drawDot(x: number, y: number, radius: number, opacity: number): string {
    return `<circle cx="${x}" cy="${y}" r="${radius}" opacity="${opacity}" fill="currentColor" stroke="none"/>`;
}

const DISPLAYS: Record<string, (canvas: Canvas) => string> = {
    waves: ({ width, height }) =>
        repeatShape(4, (_, waveIndex) => {
            const points = repeatShape(width, (position) => {
                const phase = (position * width) / (26 + waveIndex * 2.2) + waveIndex * 0.5;
                const envelope = Math.sin(Math.PI * position ** 0.7) * (0.46 - waveIndex * 0.06);
                return `${position * width},${height * (0.5 + Math.sin(phase) * envelope)}`;
            });
            return `<polyline points="${points}" stroke-width="${5 - waveIndex}" opacity="${0.55 ** waveIndex}"/>`;
        }),
    bars: ({ width, height, random }) =>
        repeatShape(width / 24, (position) => {
            const level = Math.exp(-2 * position) * random.real(0.6, 1);
            return drawBar(position * width, height * (0.95 - level * 0.92), height * 0.95, 12, 1 - position * 0.6);
        }),
    echoes: ({ width, height }) =>
        repeatShape(width / 12, (position, index) => {
            const level = 0.48 * Math.exp(-1.7 * position) * 0.62 ** (index % 7);
            return drawBar(position * width, height * (0.5 - level), height * (0.5 + level), 6, 1 - position * 0.6);
        }),
    decay: ({ width, height, random }) =>
        repeatShape(width / 10, (position) => {
            const level = Math.min(position * 4, 0.62 * Math.exp(-2.4 * position)) * random.real(0.6, 1);
            return drawBar(position * width, height * (0.5 - level), height * (0.5 + level), 5, 1 - position * 0.55);
        }),
    notes: ({ width, height, random }) =>
        repeatShape(5, (position) => `<path d="M0 ${position * height}H${width}" stroke-width="2" opacity="0.2"/>`) +
        repeatShape(width / 58, (position) => {
            const [x, y] = [position * width, ((random.integer(0, 4) + 0.5) / 5) * height];
            const radius = random.real(6, 12);
            return drawDot(x, y, radius * 2.1, 0.18) + drawDot(x, y, radius, 1);
        }),
    grains: ({ width, height, random }) =>
        repeatShape(width / 2, (position) => {
            const spread = Math.sin(Math.PI * position) * (random.real(-0.25, 0.25) + random.real(-0.25, 0.25));
            const y = height * (0.5 + spread + 0.12 * Math.sin(position * 8));
            return drawDot(position * width, y, random.real(1.5, 5), random.real(0.25, 1));
        }),
};

/** Returns an SVG diagram in the current text color. */
export function createDisplaySvg(displayName: string, width: number, height: number): string {
    const shapes = DISPLAYS[displayName]({ width, height, random: createSeededRandom(width) });
    return `<svg class="display" viewBox="0 0 ${width} ${height}">${shapes}</svg>`;
}
