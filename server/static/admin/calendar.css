.calendar {
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: var(--card-radius);
    background: var(--surface);

    > header {
        display: flex;
        gap: 8px;
        align-items: center;
        justify-content: space-between;
        padding: 12px 12px 12px 16px;
    }

    h2 {
        font-size: clamp(0.875rem, 4.6cqi, 1.1875rem);
        line-height: 1.25;
    }

    nav {
        display: flex;
        flex: none;
        gap: 2px;
    }
}

.calendar-hint {
    padding: 0 16px 16px;
    color: var(--muted);
}

/* In a narrow page each day is a row, and its slots wrap. */
.day {
    display: grid;
    grid-template-columns: 2.5rem minmax(0, 1fr) var(--target-size);
    gap: 0 8px;
    align-items: start;
    padding: 10px 4px 10px 10px;
    border-top: 1px solid var(--border);

    h3 {
        display: grid;
        justify-items: center;
    }

    b {
        width: 2rem;
        border-radius: 50%;
        font-size: 1.0625rem;
        font-weight: 600;
        line-height: 2rem;
        text-align: center;
    }

    &[aria-current] b {
        background: var(--button);
    }

    &.off {
        background: repeating-linear-gradient(135deg, transparent 0 7px, #ffffff08 7px 9px);
    }

    > .icon-button {
        background: none;
        color: var(--link);
    }
}

.day-slots {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(6.75rem, 1fr));
    gap: 6px;
}

.hour {
    display: contents;
}

.hour-labels {
    display: none;
}

.day-note {
    display: flex;
    gap: 6px;
    align-items: center;
    min-height: var(--target-size);
    padding-left: 6px;
    color: var(--muted);
    font-size: 0.8125rem;
}

.slot {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-content: center;
    align-items: baseline;
    min-height: var(--target-size);
    padding: 3px 8px;
    border: 1px solid transparent;
    border-radius: 9px;
    background: color-mix(in srgb, currentColor 11%, transparent);
    font-size: 0.75rem;
    line-height: 1.3;
    text-decoration: none;
    white-space: nowrap;

    strong {
        font-size: 0.8125rem;
        font-variant-numeric: tabular-nums;
    }

    .truncated {
        grid-column: 1 / -1;
    }

    &.held {
        border: 1px dashed;
    }

    &.booked {
        background: var(--button);
        color: var(--text);
    }

    &.unpaid {
        color: var(--warning);
    }

    &.closed {
        border-color: var(--border);
        background: none;
        color: var(--subtle);
    }

    &:is(:hover, :active) {
        border-color: currentColor;
    }
}

/* In a wide page each day is a column, and the days share one row for each hour. */
@container page (width >= 52rem) {
    .week {
        display: grid;
        grid-template-columns: 3.5rem repeat(7, minmax(0, 1fr));
        border-top: 1px solid var(--border);
    }

    .day,
    .hour-labels {
        display: grid;
        /* The heading, up to 24 hours and the add button. Unused rows have no height. */
        grid-row: span 26;
        grid-template: subgrid / minmax(0, 1fr);
        align-items: stretch;
    }

    .day {
        padding: 0;
        border-top: 0;
        border-left: 1px solid var(--border);

        h3 {
            display: flex;
            gap: 6px;
            align-items: center;
            justify-content: center;
            padding: 8px 0;
        }

        > .icon-button {
            border-radius: 0;
            outline-offset: -3px;
        }
    }

    .day-slots {
        display: contents;
    }

    .hour {
        display: grid;
        grid-template-columns: minmax(0, 1fr);
        gap: 4px;
        align-content: start;
        min-height: calc(var(--target-size) + 9px);
        padding: 4px;
        border-top: 1px solid var(--border);

        &:last-child {
            border-bottom: 1px solid var(--border);
        }
    }

    .hour-labels .hour {
        padding: 7px 8px 0 0;
        color: var(--subtle);
        font-size: 0.6875rem;
        font-variant-numeric: tabular-nums;
        text-align: right;
    }
}
