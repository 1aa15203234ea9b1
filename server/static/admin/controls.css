:where(.button, .icon-button, .chip) {
    display: inline-flex;
    gap: 8px;
    align-items: center;
    justify-content: center;
    min-width: var(--target-size);
    min-height: var(--target-size);
    color: var(--text);
    text-align: center;
    text-decoration: none;
    overflow-wrap: normal;
    cursor: pointer;

    &:hover {
        filter: brightness(0.92);
    }

    &:active {
        opacity: 0.7;
    }

    &:disabled {
        opacity: 0.4;
        cursor: default;
    }
}

.button {
    padding: 8px 16px;
    border-radius: var(--control-radius);
    background: var(--control);
    font-weight: 600;

    &.primary {
        background: var(--button);
    }

    &.danger {
        background: color-mix(in srgb, var(--danger) 14%, transparent);
        color: var(--danger);
    }

    &.quiet {
        background: none;
        color: var(--tone, var(--link));
    }

    [aria-busy] & {
        opacity: 0.6;
        cursor: progress;
    }
}

.button-form {
    display: contents;
}

.icon-button {
    flex: none;
    border-radius: 50%;
    background: var(--raised);
}

.chips {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

.chip {
    position: relative;
    flex: none;
    max-width: 100%;
    padding: 0 15px;
    border-radius: 999px;
    background: var(--raised);
    font-size: 0.875rem;

    &:is([aria-current], :has(:checked)) {
        background: var(--text);
        color: var(--canvas);
    }

    input {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        border-radius: inherit;
        appearance: none;
        cursor: inherit;
    }
}

.badge {
    flex: none;
    padding: 4px 10px;
    border-radius: 999px;
    background: color-mix(in srgb, currentColor 13%, transparent);
    color: var(--tone, var(--muted));
    font-size: 0.75rem;
    font-weight: 600;
    white-space: nowrap;
}

.notice {
    display: flex;
    gap: 10px;
    padding: 12px 14px;
    border-radius: var(--control-radius);
    background: color-mix(in srgb, currentColor 11%, transparent);
    color: var(--tone);

    a {
        color: inherit;
        font-weight: 600;
    }
}

progress {
    width: 100%;
    height: 4px;
    overflow: hidden;
    border: 0;
    border-radius: 2px;
    background: var(--control);
    appearance: none;

    &::-webkit-progress-bar {
        background: none;
    }

    &::-webkit-progress-value {
        background: var(--accent);
    }

    &::-moz-progress-bar {
        background: var(--accent);
    }
}
