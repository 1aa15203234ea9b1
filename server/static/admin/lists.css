.toolbar {
    display: flex;
    flex-wrap: wrap;
    gap: 12px;
    align-items: center;
    justify-content: space-between;

    @container page (width < 30rem) {
        .chips {
            flex: 1 1 100%;
            gap: 4px;
        }

        .chip {
            flex: auto;
            padding: 0 8px;
            font-size: 0.8125rem;
        }
    }
}

.list {
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: var(--card-radius);
    background: var(--surface);
    container: list / inline-size;

    > * + * {
        border-top: 1px solid var(--border);
    }
}

/* Holds artwork, a .row-body and a trailing icon. */
.row {
    display: flex;
    gap: 12px;
    align-items: center;
    padding: 12px 14px;
    color: inherit;
    text-decoration: none;
    outline-offset: -3px;

    &:any-link:is(:hover, :active) {
        background: var(--raised);
    }

    > .icon {
        color: var(--subtle);
    }
}

/* Holds a .row-text and its badges or actions, which move under the text in a narrow list. */
.row-body {
    display: flex;
    flex: 1;
    gap: 6px 12px;
    align-items: center;
    min-width: 0;

    > .actions {
        flex: none;
    }

    @container list (width < 27rem) {
        flex-direction: column;
        align-items: flex-start;
    }
}

.row-text {
    display: grid;
    flex: 1;
    gap: 1px;
    min-width: 0;
    max-width: 100%;
}

/* A column that only a wide list has room for. */
.row-detail {
    color: var(--muted);
    font-size: 0.8125rem;

    @container list (width < 44rem) {
        display: none;
    }
}

/* An image, or a span around an icon. */
.row-artwork,
.date-tile {
    display: grid;
    flex: none;
    place-content: center;
    width: 3rem;
    height: 3rem;
    border-radius: var(--control-radius);
    background: color-mix(in srgb, currentColor 12%, transparent);
    color: var(--tone, var(--link));
    object-fit: cover;
}

.date-tile {
    font-size: 0.6875rem;
    font-weight: 600;
    line-height: 1.15;
    letter-spacing: 0.06em;
    text-align: center;
    text-transform: uppercase;

    b {
        color: var(--text);
        font-size: 1.1875rem;
        letter-spacing: 0;
    }
}

.paging {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    gap: 12px;
    align-items: center;

    > span {
        grid-column: 2;
    }

    [rel="prev"] {
        justify-self: start;
    }

    [rel="next"] {
        justify-self: end;
    }
}

/* A <dl> with one term and its value in each <div>. */
.details {
    > div {
        display: flex;
        gap: 16px;
        justify-content: space-between;
        padding: 11px 0;
        border-top: 1px solid var(--border);
    }

    &:last-child > :last-child {
        padding-bottom: 0;
    }

    dt {
        flex: none;
        color: var(--muted);
    }

    dd {
        text-align: right;
    }
}

.summary {
    display: flex;
    gap: 12px;
    align-items: center;
}

.checklist li {
    display: flex;
    gap: 10px;
    margin-top: 10px;

    .icon {
        color: var(--tone, var(--subtle));
    }
}
