import type { Locator, Page } from "@playwright/test";

interface Fiber {
    flags: number;
    child: Fiber | null;
    sibling: Fiber | null;
    alternate: Fiber | null;
    stateNode: unknown;
}

declare global {
    /** The first DOM node of each component that rendered. */
    var renderedNodes: (Node | null)[];
}

/** Observes React's commits through the hook that React DevTools uses. Call it before the page loads. */
export async function installRenderCounter(page: Page): Promise<void> {
    await page.addInitScript(() => {
        const PERFORMED_WORK_FLAG = 1;

        function findDomNode(fiber: Fiber | null): Node | null {
            return fiber && (fiber.stateNode instanceof Node ? fiber.stateNode : findDomNode(fiber.child));
        }

        function recordRenders(fiber: Fiber): void {
            if (fiber.flags & PERFORMED_WORK_FLAG) {
                renderedNodes.push(findDomNode(fiber));
            }
            // A subtree that React skipped shares its fibers, and their stale flags, with the previous commit.
            if (fiber.child !== fiber.alternate?.child) {
                for (let child = fiber.child; child; child = child.sibling) {
                    recordRenders(child);
                }
            }
        }

        Object.assign(globalThis, {
            renderedNodes: [],
            __REACT_DEVTOOLS_GLOBAL_HOOK__: {
                supportsFiber: true,
                renderers: new Map(),
                inject: () => 1,
                onCommitFiberRoot: (_rendererId: number, root: { current: Fiber }) => recordRenders(root.current),
            },
        });
    });
}

export async function countRenders(
    container: Locator,
    performAction: () => Promise<void>,
): Promise<{ insideCount: number; outsideCount: number }> {
    await container.evaluate(() => renderedNodes.splice(0).length);
    await performAction();
    return container.evaluate((element) => {
        const insideCount = renderedNodes.filter((node) => element.contains(node)).length;
        return { insideCount, outsideCount: renderedNodes.length - insideCount };
    });
}
