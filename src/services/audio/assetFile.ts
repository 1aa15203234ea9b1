import { Asset } from "expo-asset";

/** Returns a path that native code can open. Android assets are inside the APK until they are copied out. */
export async function loadAssetPath(assetId: number): Promise<string> {
    const { localUri } = await Asset.fromModule(assetId).downloadAsync();
    if (!localUri) {
        throw new Error(`assetId ${assetId} has no localUri after downloadAsync`);
    }
    return decodeURIComponent(localUri.replace("file://", ""));
}
