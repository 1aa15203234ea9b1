/** Maps tape speed 0 to 100 to a playback rate of 0.5 to 1. */
export function getTapeRate(tapeSpeed: number): number {
    return 0.5 + tapeSpeed / 200;
}

/** Returns the pulseBpm of a mix whose pulse is heard at heardBpm after tape speed. */
export function getPulseBpmForHeardBpm(heardBpm: number, tapeSpeed: number): number {
    return heardBpm / getTapeRate(tapeSpeed);
}
