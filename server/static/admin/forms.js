// Forms work without this script. It prevents double submission, and protects the values of a form that has the
// data-protect-input attribute from navigation, an ended session and a lost connection.

const SESSION_CHECK_TIMEOUT_MS = 15_000;
const BUSY_TIMEOUT_MS = 30_000;

// A form that the server returned with an error holds values that are not saved.
let hasUnsavedInput = document.querySelector("[data-protect-input] .notice.danger") !== null;
let verifiedForm = null;

/** Returns the dialog that explains why a submission would fail now, or null. */
async function findBlockingDialog() {
    const signal = AbortSignal.timeout(SESSION_CHECK_TIMEOUT_MS);
    const response = await fetch("/admin/session", { method: "HEAD", signal }).catch(() => null);
    if (response?.ok) {
        return null;
    }
    return document.getElementById(response?.status === 401 ? "signed-out-dialog" : "unreachable-dialog");
}

async function submitAfterSessionCheck(form, submitter) {
    const dialog = await findBlockingDialog();
    form.ariaBusy = null;
    if (dialog) {
        dialog.showModal();
        return;
    }
    hasUnsavedInput = false;
    verifiedForm = form;
    form.requestSubmit(submitter);
    verifiedForm = null;
}

document.addEventListener("submit", (event) => {
    const form = event.target;
    if (event.defaultPrevented || form.method !== "post") {
        return;
    }
    if (form.ariaBusy) {
        event.preventDefault();
        return;
    }
    form.ariaBusy = "true";
    // No event reports that the editor stopped the navigation.
    setTimeout(clearBusyForms, BUSY_TIMEOUT_MS);
    if (form.hasAttribute("data-protect-input") && form !== verifiedForm) {
        event.preventDefault();
        submitAfterSessionCheck(form, event.submitter);
    }
});

document.addEventListener("input", (event) => {
    hasUnsavedInput ||= event.target.closest("[data-protect-input]") !== null;
});

function clearBusyForms() {
    for (const form of document.forms) {
        form.ariaBusy = null;
    }
}

window.addEventListener("beforeunload", (event) => {
    if (hasUnsavedInput) {
        event.preventDefault();
        // The editor may choose to stay, which cancels the submission of another form, such as Sign out.
        clearBusyForms();
    }
});

// Back can restore a page in the state in which it was left.
window.addEventListener("pageshow", clearBusyForms);

document.querySelector(".field:has(.field-error) :is(input, textarea, select)")?.focus();
