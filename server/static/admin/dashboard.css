.page:has(.hero) {
    --artwork-height: clamp(10rem, 17vw, 14rem);
    background:
        linear-gradient(transparent 45%, var(--canvas) 92%) top / 100% var(--artwork-height) no-repeat,
        url("ribbons.webp") center -1rem / max(100%, 44rem) var(--artwork-height) no-repeat;

    > .hero:first-child {
        padding-top: calc(var(--artwork-height) - 4rem - env(safe-area-inset-top));
    }

    > .notice {
        background: color-mix(in srgb, currentColor 11%, var(--canvas));
    }
}

.statistics {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 12px;

    @container page (width >= 46rem) {
        grid-template-columns: repeat(4, minmax(0, 1fr));
        gap: 16px;
    }
}

.card.statistic {
    gap: 4px;
    padding: 16px;
    color: inherit;
    text-decoration: none;

    &:is(:hover, :active) {
        background: var(--raised);
    }
}

.dashboard-columns {
    columns: 22.5rem 2;
    column-gap: 16px;

    > section {
        margin-bottom: 16px;
        break-inside: avoid;
    }
}

.section-link {
    align-content: center;
    min-height: var(--target-size);
    text-decoration: none;
}

.setup-steps {
    margin: -4px -8px -8px;

    @container page (width >= 46rem) {
        display: grid;
        grid-template: repeat(3, auto) / 1fr 1fr;
        grid-auto-flow: column;
        column-gap: 24px;
    }

    .row {
        height: 100%;
        padding: 10px 8px;
        border-radius: var(--control-radius);
    }
}

.step-number {
    display: grid;
    flex: none;
    place-content: center;
    width: 2.25rem;
    height: 2.25rem;
    border-radius: 50%;
    background: color-mix(in srgb, currentColor 14%, transparent);
    color: var(--tone);
    font-weight: 600;
}
