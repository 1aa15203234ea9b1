.page {
    display: flex;
    flex-direction: column;
    gap: 20px;
    min-height: 100dvh;
    margin-left: var(--sidebar-width);
    padding-block: calc(clamp(16px, 3vw, 28px) + env(safe-area-inset-top)) calc(var(--tab-bar-height) + 24px);
    padding-inline: max(
        clamp(16px, 3vw, 32px),
        env(safe-area-inset-left),
        env(safe-area-inset-right),
        (100vw - var(--sidebar-width) - 76rem) /
        2
    );
    container: page / inline-size;
}

.page-header,
.section-header {
    display: flex;
    flex-wrap: wrap;
    gap: 12px;
    align-items: center;
    justify-content: space-between;
}

.page-title {
    display: flex;
    /* Takes the free space, so that the actions stretch only on a line of their own. */
    flex-grow: 1000;
    gap: 14px;
    align-items: center;

    &:has(.icon-button) h1 {
        font-size: clamp(1.4375rem, 4cqi, 1.875rem);
    }
}

.stack,
.card {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
    align-content: start;
}

.card {
    padding: clamp(16px, 2.5cqi, 20px);
    border: 1px solid var(--border);
    border-radius: var(--card-radius);
    background: var(--surface);
}

/* A main column and, where there is room, a narrower one beside it. */
.columns {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
    align-items: start;

    @container page (width >= 46rem) {
        grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    }
}

.actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    align-items: center;

    &.stacked {
        display: grid;
        grid-template-columns: minmax(0, 1fr);
    }

    @container page (width < 30rem) {
        flex-grow: 1;

        .button {
            flex: 1 1 auto;
        }
    }

    &.equal .button {
        flex: 1 1 8.5rem;
    }
}

.empty-state,
.card.confirmation {
    display: grid;
    gap: 8px;
    align-content: center;
    justify-items: center;
    padding: clamp(8px, 10dvh - 48px, 40px) 20px 40px;
    text-align: center;

    > p {
        max-width: 24rem;
    }

    .actions {
        justify-content: center;
        margin-top: 14px;
    }
}

.page > .empty-state {
    flex: 0.7;
}

.card.confirmation {
    width: min(100%, 28rem);
    margin: auto;
    padding-bottom: 20px;

    h1 {
        font-size: clamp(1.1875rem, 6cqi, 1.4375rem);
    }

    .actions {
        width: 100%;
    }
}

/* An icon inside rings that fade outward. */
.emblem {
    display: grid;
    place-content: center;
    width: 4rem;
    height: 4rem;
    margin: 20px 20px 32px;
    border-radius: 50%;
    background: color-mix(in srgb, currentColor 16%, transparent);
    box-shadow:
        0 0 0 12px color-mix(in srgb, currentColor 5%, transparent),
        0 0 0 24px color-mix(in srgb, currentColor 3%, transparent);
    color: var(--tone, var(--link));

    .icon {
        width: 1.75rem;
        height: 1.75rem;
    }
}

::backdrop {
    background: #000000a6;
}

.sheet {
    width: min(100% - 32px, 24rem);
    margin: auto;
    padding: 24px;
    border: 1px solid var(--border);
    border-radius: 24px;
    background: var(--surface);
    color: inherit;

    .muted {
        margin: 8px 0 20px;
    }
}

/* The sign-in and error pages, which have no navigation. */
.standalone {
    --artwork-height: clamp(9rem, 36dvh, 26rem);
    min-height: 100dvh;
    padding: calc(var(--artwork-height) - 24px) 20px 40px;
    background:
        linear-gradient(transparent 68%, var(--canvas) 98%) top / 100% var(--artwork-height) no-repeat,
        url("ribbons.webp") top / max(100%, 48rem) var(--artwork-height) no-repeat;

    > .stack {
        max-width: 22rem;
        margin: 0 auto;
    }

    header {
        display: grid;
        gap: 6px;
        margin-bottom: 4px;
    }

    header,
    .caption {
        text-align: center;
    }
}
