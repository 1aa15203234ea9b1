:where(input:not([type="checkbox"], [type="radio"], [type="range"], [type="file"]), textarea, select) {
    display: block;
    width: 100%;
    min-height: 46px;
    padding: 11px 14px;
    border: 1px solid var(--track);
    border-radius: var(--control-radius);
    background: var(--raised);
    color: inherit;
    font: inherit;
    /* iOS zooms into a field whose text is under 16px. */
    font-size: 1rem;
    appearance: none;

    &::placeholder {
        color: var(--subtle);
    }

    &:focus-visible {
        outline-offset: -1px;
    }

    &[aria-invalid] {
        border-color: var(--danger);
        outline-color: var(--danger);
    }
}

textarea {
    resize: vertical;
}

.field {
    min-width: 0;
    padding: 0;
    border: 0;

    > :is(label, legend) {
        display: block;
        margin-bottom: 6px;
        padding: 0;
        font-size: 0.8125rem;
        font-weight: 600;
    }
}

.field-notes {
    color: var(--muted);
    font-size: 0.8125rem;

    > * {
        margin-top: 6px;
    }
}

.field-error {
    color: var(--danger);
}

.field-conflict {
    padding-left: 10px;
    border-left: 2px solid;
    color: var(--warning);
    white-space: pre-line;
}

/* Fields side by side where they fit. */
.field-row {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 10rem), 1fr));
    gap: 16px 12px;
}

.select,
.search {
    position: relative;

    > .icon {
        position: absolute;
        top: 50%;
        color: var(--muted);
        translate: 0 -50%;
        pointer-events: none;
    }
}

.select {
    > .icon {
        right: 12px;
    }

    select {
        padding-right: 2.5rem;
        text-overflow: ellipsis;
    }
}

.search {
    flex: 1 1 15rem;

    > .icon {
        left: 14px;
    }

    input {
        padding-left: 2.75rem;
        border-color: var(--border);
        border-radius: 999px;
    }

    @container page (width >= 46rem) {
        max-width: 20rem;
    }
}

.form-section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px 32px;
    margin-top: 8px;

    h2 + p {
        margin-top: 4px;
    }

    @container page (width >= 46rem) {
        grid-template-columns: minmax(0, 1fr) minmax(0, 2.2fr);
    }
}

/* Stays in view under a long form, unless the window is too short to spare the room. */
.form-actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    justify-content: flex-end;
    padding: 12px 0;
    border-top: 1px solid var(--border);
    background: var(--canvas);

    @media (height >= 600px) {
        position: sticky;
        bottom: var(--tab-bar-height);
        z-index: 1;
        padding-bottom: max(12px, env(safe-area-inset-bottom) - var(--tab-bar-height));
    }

    @container page (width < 30rem) {
        .button {
            flex: 1 1 auto;
        }
    }
}
