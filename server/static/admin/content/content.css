/* A narrow list marks only the exceptions: drafts and scheduled items. */
.published-badge {
    @container list (width < 27rem) {
        display: none;
    }
}

/* A field that applies only while the radio button with that value is checked. */
[data-shown-for] {
    display: none;
}

.content-form {
    &:has([value="scheduled"]:checked) [data-shown-for="scheduled"],
    &:has([value="published"]:checked) [data-shown-for="published"],
    &:has([value="preset"]:checked) [data-shown-for="preset"] {
        display: block;
    }

    .form-actions .button {
        min-width: 7rem;
    }
}

/* The transparent file input covers it, and so takes both clicks and dropped files. */
.drop-target {
    position: relative;
    display: flex;
    gap: 8px;
    align-items: center;
    justify-content: center;
    min-height: 52px;
    border: 1px dashed var(--subtle);
    border-radius: var(--control-radius);
    color: var(--link);
    font-weight: 600;

    &:hover {
        background: var(--raised);
    }

    &:has(:focus-visible) {
        outline: 2px solid var(--link);
    }

    &:has(+ .field-notes .field-error) {
        border-color: var(--danger);
    }

    input {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        font-size: 0;
        opacity: 0;
        cursor: pointer;
    }
}

.upload-list {
    counter-reset: row;
}

.upload-row {
    display: flex;
    flex-wrap: wrap;
    gap: 10px 12px;
    align-items: center;
    margin-bottom: 8px;
    padding: 12px;
    border: 1px solid var(--border);
    border-radius: var(--control-radius);
    background: var(--canvas);
    counter-increment: row;

    .row-text {
        flex-basis: 5rem;
    }

    video {
        width: 100%;
        max-height: 20rem;
        border-radius: 8px;
        background: black;
    }

    progress {
        margin-top: 6px;
    }

    &.danger .caption {
        color: var(--danger);
    }

    &.danger progress,
    &:not(.danger) [data-action="retry"] {
        display: none;
    }

    &:first-child [data-action="moveUp"],
    &:last-child [data-action="moveDown"] {
        opacity: 0.4;
        cursor: default;
    }
}

.upload-thumbnail {
    max-width: 40%;
    height: 5rem;
    border-radius: 8px;
    object-fit: cover;
}

.upload-actions {
    display: flex;
    gap: 4px;
    margin-left: auto;

    [aria-pressed="true"] {
        color: var(--link);
    }

    [aria-pressed="true"] .icon:first-child,
    [aria-pressed="false"] .icon:last-child,
    .upload-field:not(:has([multiple])) & [data-action^="move"] {
        display: none;
    }
}

.track-fields {
    display: flex;
    gap: 12px;
    width: 100%;

    > :first-child {
        flex: 1;

        label::before {
            content: counter(row) ". " / "";
        }
    }

    > :nth-child(2) {
        width: clamp(5.5rem, 25%, 9rem);
    }
}

@container page (width < 30rem) {
    .upload-row.danger .row-artwork,
    .upload-field:has([multiple]) .upload-thumbnail + .row-text {
        display: none;
    }
}
