body {
    min-height: 100vh;
    background:
        radial-gradient(420px 190px at calc(50% - 150px) 0, #6d5efc40, transparent),
        radial-gradient(420px 160px at calc(50% + 150px) 0, #22c3e633, transparent), var(--canvas);
    color: var(--text);
    font:
        0.9375rem / 1.45 Inter,
        system-ui,
        sans-serif;
    overflow-wrap: anywhere;
}

main {
    display: grid;
    gap: 12px;
    max-width: 32rem;
    margin: 0 auto;
    padding: 40px 16px;
}

header {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 12px;
    align-items: center;
    justify-content: space-between;
}

h1 {
    margin-bottom: 4px;
    font-size: 1.875rem;
    line-height: 1.2;
    letter-spacing: -0.02em;
}

h2 {
    font-size: 1.0625rem;
    font-weight: 600;
}

a {
    color: var(--link);
}

h2 a {
    color: inherit;
    text-decoration: none;
}

summary {
    padding: 12px;
    border-radius: 12px;
    color: var(--danger);
    list-style: none;
    text-align: center;
    cursor: pointer;
}

summary::-webkit-details-marker {
    display: none;
}

dt,
.muted {
    color: var(--muted);
}

.wordmark {
    color: var(--link);
    font-size: 0.75rem;
    font-weight: 600;
    letter-spacing: 0.25em;
    text-transform: uppercase;
}

.card {
    display: grid;
    gap: 16px;
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
}

.label {
    color: var(--muted);
    font-size: 0.6875rem;
    font-weight: 600;
    letter-spacing: 0.08em;
    text-transform: uppercase;
}

.badge {
    padding: 4px 12px;
    border-radius: 999px;
    background: color-mix(in srgb, currentColor 14%, transparent);
    color: var(--muted);
    font-size: 0.8125rem;
    font-weight: 600;
}

.badge[data-status="Confirmed"] {
    color: var(--success);
}

.badge[data-status="PendingPayment"] {
    color: var(--warning);
}

.badge[data-status="Cancelled"] {
    color: var(--danger);
}

.summary {
    display: flex;
    gap: 14px;
    align-items: center;
}

.date-tile {
    display: grid;
    flex: none;
    place-content: center;
    width: 4rem;
    height: 4.25rem;
    border-radius: 12px;
    background: #0088ff24;
    color: var(--link);
    font-size: 0.75rem;
    font-weight: 600;
    letter-spacing: 0.06em;
    text-align: center;
    text-transform: uppercase;
}

.date-tile b {
    color: var(--text);
    font-size: 1.625rem;
    line-height: 1.1;
    letter-spacing: 0;
}

.actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

.button {
    flex: 1 1 9rem;
    padding: 13px 12px;
    border: 0;
    border-radius: 12px;
    background: #ffffff17;
    color: var(--text);
    font: inherit;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
}

.button:active {
    opacity: 0.7;
}

.button.primary {
    background: var(--button);
}

.button.danger {
    background: #ff7b7221;
    color: var(--danger);
}

.checklist {
    margin-bottom: -12px;
    padding: 0;
}

.checklist li,
dl div {
    display: flex;
    gap: 16px;
    justify-content: space-between;
    padding: 12px 0;
    border-top: 1px solid var(--border);
}

.checklist li:first-child {
    border-top: 0;
}

.checklist span {
    flex: none;
    color: var(--success);
}

dl {
    border-bottom: 1px solid var(--border);
}

.amount {
    font-size: 2.25rem;
    letter-spacing: -0.02em;
}

.reference {
    font-weight: 600;
    letter-spacing: 0.04em;
    user-select: all;
}

.instructions {
    margin-top: 8px;
    padding: 14px 16px;
    border-radius: 12px;
    background: var(--raised);
    white-space: pre-line;
}

.footnote {
    padding: 0 16px;
    color: var(--muted);
    font-size: 0.8125rem;
    text-align: center;
    text-wrap: balance;
}
