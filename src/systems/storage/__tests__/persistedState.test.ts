import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { toast$ } from "@/systems/overlays/toast";
import { createPersistedState, loadPersistedState } from "@/systems/storage/persistedState";
import { createLenientListSchema } from "@/systems/storage/storedFormat";

const counterOptions = { key: "counter", schema: z.object({ count: z.int() }), initialValue: { count: 0 } };

async function launchWithItem(key, json) {
    await AsyncStorage.setItem(key, json);
    await loadPersistedState();
}

test("a change is stored with its schema version", async () => {
    createPersistedState(counterOptions).count.set(3);

    expect(await AsyncStorage.getItem("counter")).toBe('{"version":1,"value":{"count":3}}');
});

test("state declared before launch is restored at launch", async () => {
    const counter$ = createPersistedState(counterOptions);

    await launchWithItem("counter", '{"version":1,"value":{"count":7}}');

    expect(counter$.count.get()).toBe(7);
});

test("an older version passes through only the later migrations", async () => {
    await launchWithItem("migrated", '{"version":2,"value":5}');

    const migrations = [() => 0, (count) => ({ count })];

    expect(createPersistedState({ ...counterOptions, key: "migrated", migrations }).get()).toEqual({ count: 5 });
});

test("a damaged value gives the initial value and is kept under another key", async () => {
    await launchWithItem("damaged", '{"version":1,"val');

    expect(createPersistedState({ ...counterOptions, key: "damaged" }).get()).toEqual({ count: 0 });
    expect(await AsyncStorage.getItem("damaged.unreadable")).toBe('{"version":1,"val');
});

test("one unreadable list item does not lose the others", async () => {
    await launchWithItem("list", '{"version":1,"value":[1,"two",3]}');

    const list$ = createPersistedState({ key: "list", schema: createLenientListSchema(z.int()), initialValue: [] });

    expect(list$.get()).toEqual([1, 3]);
});

test("a failed write is reported to the user", async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("SQLITE_FULL"));

    createPersistedState(counterOptions).count.set(1);
    await Promise.resolve();

    expect(toast$.get()).toMatchObject({ tone: "error" });
});
