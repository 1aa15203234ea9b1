// Uploads each chosen file at once, and replaces its progress row with the row that the server returns.
// The markup is in templates/admin/content/upload_field.html and upload_row.html.

import "./preview-player.js";

const NETWORK_ERROR_MESSAGE = "The upload didn’t finish. Check your connection and try again.";
const SIGNED_OUT_MESSAGE = "You’re signed out. Sign in in a new tab, then try again.";

/** The file and the request of each row that is waiting, uploading or failed. */
const uploadsByRow = new WeakMap();

// One upload runs at a time, so that an album does not take every connection that the browser allows.
let uploadQueue = Promise.resolve();

const ROW_ACTIONS = {
    // Moving the sibling leaves the focus on the pressed button.
    moveUp: (row) => row.previousElementSibling && row.after(row.previousElementSibling),
    moveDown: (row) => row.nextElementSibling && row.before(row.nextElementSibling),
    remove: removeRow,
    retry: enqueueUpload,
};

function removeRow(row) {
    uploadsByRow.get(row)?.request.abort();
    row.remove();
}

function showStatus(row, text, isError = false) {
    row.querySelector("[role=status]").textContent = text;
    row.classList.toggle("danger", isError);
}

/** Resolves when the request ends, whatever its outcome. fetch() cannot report upload progress. */
function sendFile(row, uploadUrl) {
    const { file, request } = uploadsByRow.get(row);
    return new Promise((resolve) => {
        request.upload.onprogress = ({ loaded, total }) => {
            row.querySelector("progress").value = loaded / total;
            showStatus(row, loaded < total ? `Uploading, ${Math.floor((100 * loaded) / total)}%` : "Checking the file");
        };
        request.onloadend = resolve;
        request.open("POST", `${uploadUrl}?${new URLSearchParams({ file_name: file.name.normalize() })}`);
        request.send(file);
    });
}

async function describeFailure(request) {
    if (request.getResponseHeader("content-type") === "application/json") {
        return JSON.parse(request.responseText).message;
    }
    // A browser reports a refusal that arrives before the file is sent as a network error.
    const sessionResponse = await fetch("/admin/session", { method: "HEAD" }).catch(() => null);
    return sessionResponse?.status === 401 ? SIGNED_OUT_MESSAGE : NETWORK_ERROR_MESSAGE;
}

function fillVideoDuration({ target: video }) {
    const durationSec = Math.round(video.duration);
    const seconds = String(durationSec % 60).padStart(2, "0");
    document.getElementById("duration").value = `${Math.floor(durationSec / 60)}:${seconds}`;
}

function showUploadedRow(field, pendingRow, html) {
    const row = document.createRange().createContextualFragment(html).firstElementChild;
    row.querySelector("video")?.addEventListener("loadedmetadata", fillVideoDuration);
    if (field.querySelector("[type=file]").multiple) {
        pendingRow.replaceWith(row);
    } else {
        pendingRow.parentElement.replaceChildren(row);
    }
}

async function runUpload(row) {
    const field = row.closest(".upload-field");
    const { file, request } = uploadsByRow.get(row);
    if (file.size > Number(field.dataset.maxBytes)) {
        showStatus(row, field.dataset.sizeMessage, true);
        return;
    }
    await sendFile(row, field.dataset.uploadUrl);
    if (request.status === 200) {
        showUploadedRow(field, row, request.responseText);
    } else {
        showStatus(row, await describeFailure(request), true);
    }
}

function enqueueUpload(row) {
    showStatus(row, "Waiting");
    uploadQueue = uploadQueue.then(() => row.isConnected && runUpload(row));
}

function addChosenFiles({ target: input }) {
    const field = input.closest(".upload-field");
    const files = [...input.files].sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }));
    // Without this, choosing the same file again would fire no change event.
    input.value = "";
    field.querySelector(":scope > .field-notes .field-error")?.remove();
    if (!input.multiple) {
        field.querySelectorAll(".pending").forEach(removeRow);
    }
    for (const file of files) {
        const row = document.importNode(document.getElementById("pending-upload").content.firstElementChild, true);
        row.querySelector("strong").textContent = file.name;
        field.querySelector(".upload-list").append(row);
        uploadsByRow.set(row, { file, request: new XMLHttpRequest() });
        enqueueUpload(row);
    }
}

const form = document.querySelector(".content-form");

for (const input of form.querySelectorAll("[type=file]")) {
    input.addEventListener("change", addChosenFiles);
}

form.addEventListener("click", ({ target }) => {
    const button = target.closest("[data-action]");
    if (button) {
        ROW_ACTIONS[button.dataset.action](button.closest(".upload-row"));
        // Tells forms.js that the form has unsaved changes.
        form.dispatchEvent(new Event("input", { bubbles: true }));
    }
});

form.addEventListener("submit", (event) => {
    const pendingRow = form.querySelector(".upload-row.pending");
    if (pendingRow) {
        event.preventDefault();
        pendingRow.scrollIntoView();
        document.getElementById("pending-upload-dialog").showModal();
    }
});
