import { fakeServices } from "@test/fakes/fakeServices";
import { recordTake, runPlaybackSystem } from "@test/playbackSystem";
import { answerConfirmation } from "@/systems/overlays/confirmation";
import { toast$ } from "@/systems/overlays/toast";
import { confirmAndDeleteTake, renameTake, seekTake, shareTake, toggleTake } from "@/systems/takes/takeActions";
import { type Take, takes$ } from "@/systems/takes/takes";

runPlaybackSystem();

let take: Take;

beforeEach(async () => {
    take = await recordTake(2);
});

function deleteTake(isConfirmed) {
    const deletion = confirmAndDeleteTake(take);
    answerConfirmation(isConfirmed);
    return deletion;
}

test.each([
    ["Intro bed", "Intro bed.wav"],
    ["F♯ drone #2 🌙", "F♯ drone #2 🌙.wav"],
    ["6/8 groove: [final]?", "6 8 groove final.wav"],
    ["../../notes", "notes.wav"],
    ["???", "Take.wav"],
    ["🌙".repeat(80), `${"🌙".repeat(60)}.wav`],
])("a take named %s is shared as %s", async (name, expectedFileName) => {
    renameTake(take, name);
    await shareTake(takes$.peek()[0]);

    const expectedPath = `takes/${take.id}/${expectedFileName}`;
    expect(takes$.peek()).toMatchObject([{ name }]);
    expect(fakeServices.takeFiles.getPaths()).toEqual([expectedPath]);
    expect(fakeServices.takeFiles.shareFile).toHaveBeenCalledWith(expectedPath);
});

test("a failed rename keeps the take and shows a message", () => {
    fakeServices.takeFiles.isReadOnly = true;

    renameTake(take, "Intro bed");

    expect(takes$.peek()).toEqual([take]);
    expect(toast$.peek().message).toMatch(/Couldn’t rename/);
});

test("a failed share shows a message", async () => {
    fakeServices.takeFiles.shareFile.mockRejectedValue(new Error("No activity"));

    await shareTake(take);

    expect(toast$.peek().message).toMatch(/Couldn’t share/);
});

test("a take streams from its file", async () => {
    await toggleTake(take);

    expect(fakeServices.mediaPlayer).toMatchObject({
        isPlaying: true,
        source: { uri: `file:///documents/${take.path}` },
    });
});

test("seeking a take that is not playing starts it there", async () => {
    await seekTake(take, 1.5);

    expect(fakeServices.mediaPlayer).toMatchObject({ isPlaying: true, positionSec: 1.5 });
});

test("a cancelled deletion keeps the take", async () => {
    await deleteTake(false);

    expect([takes$.peek(), fakeServices.takeFiles.getPaths()]).toEqual([[take], [take.path]]);
});

test("deleting the playing take stops it", async () => {
    await toggleTake(take);

    await deleteTake(true);

    expect(fakeServices.mediaPlayer.source).toBeNull();
});

test("a failed deletion keeps the take and shows a message", async () => {
    fakeServices.takeFiles.isReadOnly = true;

    await deleteTake(true);

    expect(takes$.peek()).toEqual([take]);
    expect(toast$.peek().message).toMatch(/Couldn’t delete/);
});
