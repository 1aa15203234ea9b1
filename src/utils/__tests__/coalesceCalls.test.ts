import { coalesceCalls } from "@/utils/coalesceCalls";

test("calls during a run share one further run", async () => {
    const laterRuns: Promise<void>[] = [];
    const task = jest.fn(async () => {});
    const runTask = coalesceCalls(task);
    task.mockImplementationOnce(async () => {
        laterRuns.push(runTask(), runTask(), runTask());
    });

    await runTask();
    await Promise.all(laterRuns);

    expect(task).toHaveBeenCalledTimes(2);
});

test("a rejected run does not block the next", async () => {
    const runTask = coalesceCalls(jest.fn(async () => {}).mockRejectedValueOnce(new Error("failed")));
    await expect(runTask()).rejects.toThrow("failed");

    await expect(runTask()).resolves.toBeUndefined();
});
