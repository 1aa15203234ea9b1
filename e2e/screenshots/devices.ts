interface Device {
    viewport: { width: number; height: number };
    safeAreaInsets: { top?: number; bottom?: number; left?: number; right?: number };
}

export const DEVICES: Record<string, Device> = {
    "320x568": { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } },
    "390x844": { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
    "844x390": { viewport: { width: 844, height: 390 }, safeAreaInsets: { left: 47, right: 47, bottom: 21 } },
    "820x1180": { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
    "1180x820": { viewport: { width: 1180, height: 820 }, safeAreaInsets: { top: 24, bottom: 20 } },
};
