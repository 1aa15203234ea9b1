import { renderToolkit } from "@test/audio/renderToolkit";
import { measurePeak, measureRmsDb, sliceSeconds } from "@test/audio/signalAnalysis";

function playAllSounds({ metronome, tone, keyboard, progression, drone }) {
    metronome.play({ bpm: 120, beatsPerBar: 4 });
    tone.play({ frequencyHz: 440 });
    keyboard.setHeldNotes([72, 76], { instrument: { layer: "pad", id: "choir" }, referenceHz: 440 });
    progression.play({ voicings: [[48, 60, 64, 67]], referenceHz: 440 });
    drone.play({ voicing: [48, 55, 60], referenceHz: 440 });
}

function stopAllSounds({ sounds }, fadeSec) {
    for (const sound of Object.values(sounds)) {
        sound.stop(fadeSec);
    }
}

test("all sounds together stay below full scale", async () => {
    expect(measurePeak(await renderToolkit(3, { 0: playAllSounds }))).toBeLessThan(0.8);
});

test("after a stop, the engine is active until the reverb has decayed", async () => {
    const activeStates = [];
    const recordActiveState = (engine) => activeStates.push(engine.isActive());

    await renderToolkit(6.5, { 0: playAllSounds, 1: stopAllSounds, 4: recordActiveState, 6: recordActiveState });

    expect(activeStates).toEqual([true, false]);
});

test("the reverb returns after a sound was cut off", async () => {
    const samples = await renderToolkit(7, {
        0: (engine) => {
            playAllSounds(engine);
            engine.disconnect();
            engine.connect();
        },
        5: playAllSounds,
        6: (engine) => stopAllSounds(engine, 0.05),
    });

    expect(measureRmsDb(sliceSeconds(samples, 6.25))).toBeGreaterThan(-60);
});

test("sounds that disconnect cut off do not return with the next connect", async () => {
    const samples = await renderToolkit(6, {
        0: playAllSounds,
        1: (engine) => {
            engine.disconnect();
            engine.connect();
        },
    });

    expect(measureRmsDb(sliceSeconds(samples, 1.2))).toBeLessThan(-90);
});
