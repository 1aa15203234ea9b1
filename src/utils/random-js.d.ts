// The declarations in @types/random-js lack int32 and reject read-only arrays.
declare module "random-js" {
    type Engine = () => number;

    export default class Random {
        static engines: { mt19937(): { seedWithArray(seeds: readonly number[]): Engine } };
        constructor(engine: Engine);
        bool(probability?: number): boolean;
        int32(): number;
        integer(minimum: number, maximum: number): number;
        real(minimum: number, maximum: number, includesMaximum?: boolean): number;
        pick<Item>(items: readonly Item[]): Item;
        sample<Item>(items: readonly Item[], sampleSize: number): Item[];
        shuffle<Item>(items: Item[]): Item[];
    }
}
