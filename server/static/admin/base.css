/* The tokens of the app's src/theme that theme.css does not declare. */
:root {
    --control: #2c2d30;
    --track: #3f4044;
    --subtle: #8e8e93;
    --accent: #0088ff;
    --card-radius: 16px;
    --control-radius: 12px;
    --target-size: 44px;
}

html {
    background: var(--canvas);
    /* Keeps a focused field clear of the sticky form actions and the tab bar. */
    scroll-padding-block: 48px 160px;
    -webkit-tap-highlight-color: transparent;
}

body {
    color: var(--text);
    font:
        0.9375rem / 1.4 Inter,
        system-ui,
        sans-serif;
    overflow-wrap: anywhere;
}

h1 {
    font-size: 1.875rem;
    line-height: 1.2;
    letter-spacing: -0.02em;
}

h2 {
    font-size: 1.1875rem;
    font-weight: 600;
    letter-spacing: -0.01em;
}

h3,
strong {
    font-size: inherit;
    font-weight: 600;
}

:where(a) {
    color: var(--link);
    text-underline-offset: 3px;
}

ul,
ol {
    padding: 0;
    list-style: none;
}

:where(button) {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
}

/* Outranks the display that a class gives. */
:root:root [hidden] {
    display: none;
}

/* A tone colors a badge, notice, emblem or button. */
.info {
    --tone: var(--link);
}

.success {
    --tone: var(--success);
}

.warning {
    --tone: var(--warning);
}

.danger {
    --tone: var(--danger);
}

.muted {
    color: var(--muted);
}

.caption {
    color: var(--muted);
    font-size: 0.8125rem;
    font-weight: 400;
    letter-spacing: 0;
}

.label {
    color: var(--subtle);
    font-size: 0.6875rem;
    font-weight: 600;
    letter-spacing: 0.08em;
    text-transform: uppercase;
}

.readout {
    font-size: 2.25rem;
    font-variant-numeric: tabular-nums;
    line-height: 1.15;
    letter-spacing: -0.02em;
}

.prose {
    max-width: 42rem;
    line-height: 1.55;
    white-space: pre-line;
}

.truncated {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.icon {
    flex: none;
    width: 1.25rem;
    height: 1.25rem;
    fill: currentColor;
}

.visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
}
