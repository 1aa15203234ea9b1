:root {
    --sidebar-width: 0px;
    --tab-bar-height: calc(3.5rem + env(safe-area-inset-bottom));
}

.button.skip-link {
    position: fixed;
    top: 12px;
    left: 12px;
    z-index: 3;

    &:not(:focus) {
        translate: 0 -200%;
    }
}

.count {
    min-width: 1.25rem;
    padding: 0 6px;
    border-radius: 999px;
    background: var(--button);
    color: var(--text);
    font-size: 0.6875rem;
    font-weight: 600;
    line-height: 1.25rem;
    text-align: center;
}

.tab-bar {
    position: fixed;
    inset: auto 0 0;
    z-index: 2;
    display: flex;
    height: var(--tab-bar-height);
    padding: 0 env(safe-area-inset-right) env(safe-area-inset-bottom) env(safe-area-inset-left);
    border-top: 1px solid var(--border);
    background: var(--canvas);

    > * {
        position: relative;
        display: grid;
        flex: 1 1 0;
        gap: 3px;
        place-content: center;
        justify-items: center;
        color: var(--subtle);
        font-size: 11px;
        text-decoration: none;
        white-space: nowrap;
    }

    > :is([aria-current], :active) {
        color: var(--text);
    }

    .icon {
        width: 24px;
        height: 24px;
    }

    .count {
        position: absolute;
        top: 2px;
        left: calc(50% + 6px);
    }
}

.menu {
    inset: auto 0 0;
    grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr));
    gap: 2px 4px;
    width: auto;
    max-height: 94dvh;
    padding-block: 16px calc(12px + env(safe-area-inset-bottom));
    padding-inline: max(12px, env(safe-area-inset-left), env(safe-area-inset-right));
    border: 0;
    border-radius: 24px 24px 0 0;
    background: var(--surface);
    color: inherit;

    &:popover-open {
        display: grid;
    }

    > :not(a) {
        grid-column: 1 / -1;
    }

    > a {
        display: flex;
        flex: none;
        gap: 10px;
        align-items: center;
        min-height: var(--target-size);
        padding: 0 12px;
        border-radius: 10px;
        color: var(--muted);
        text-decoration: none;
        white-space: nowrap;

        &:is(:hover, :active) {
            background: var(--raised);
            color: var(--text);
        }

        &[aria-current] {
            background: var(--control);
            color: var(--text);
        }
    }

    > .label {
        padding: 14px 12px 4px;
    }

    .count {
        margin-left: auto;
    }
}

.brand {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 0 0 12px 12px;
    font-size: 1.3125rem;
    font-weight: 700;
    line-height: 1.25;
    letter-spacing: -0.02em;

    .caption {
        display: block;
    }
}

.account {
    display: flex;
    gap: 4px;
    align-items: center;
    justify-content: space-between;
    margin-top: 12px;
    padding-left: 12px;
    border-radius: var(--control-radius);
    background: var(--raised);

    .icon-button {
        background: none;
    }
}

@media (width >= 768px) and (height >= 500px) {
    :root {
        --sidebar-width: 14rem;
        --tab-bar-height: 0px;
    }

    .tab-bar,
    .brand .icon-button {
        display: none;
    }

    .menu,
    .menu:popover-open {
        inset: 0 auto 0 0;
        display: flex;
        flex-direction: column;
        width: var(--sidebar-width);
        height: auto;
        max-height: none;
        padding-top: max(28px, env(safe-area-inset-top));
        border-right: 1px solid var(--border);
        border-radius: 0;
    }

    .account {
        margin-top: auto;
    }
}
