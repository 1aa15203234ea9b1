// Plays the saved preview of one track at a time.

const audio = new Audio();

function stopPreview() {
    audio.pause();
    document.querySelector("[data-preview-url][aria-pressed=true]")?.setAttribute("aria-pressed", "false");
}

audio.addEventListener("ended", stopPreview);
audio.addEventListener("error", stopPreview);

document.addEventListener("click", ({ target }) => {
    const button = target.closest("[data-preview-url]");
    if (!button) {
        return;
    }
    const wasPlaying = button.ariaPressed === "true";
    stopPreview();
    if (!wasPlaying) {
        button.ariaPressed = "true";
        audio.src = button.dataset.previewUrl;
        audio.play();
    }
});
