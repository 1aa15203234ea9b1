import { createLatestRequest } from "@/systems/connection/latestRequest";

test("an older request's late result is not applied", async () => {
    const resolvers = [];
    const applyResult = jest.fn();
    const sendRequest = createLatestRequest(() => new Promise((resolve) => resolvers.push(resolve)), applyResult);

    const requests = [sendRequest(), sendRequest()];
    resolvers[1]("newer");
    resolvers[0]("older");
    await Promise.all(requests);

    expect(applyResult.mock.calls).toEqual([["newer"]]);
});
