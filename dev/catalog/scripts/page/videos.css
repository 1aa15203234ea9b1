.scene {
    display: grid;
    grid-template-columns: 500px 1fr;
    gap: 56px;
    width: 100%;
    height: 100%;
    padding: 56px;

    .cover {
        scale: 1.05;
        filter: blur(4px) brightness(0.42);
    }

    small {
        font-size: 16px;
    }

    h1 {
        margin: 28px 0 20px;
        font-size: 44px;
        letter-spacing: -0.025em;
        line-height: 1.1;
    }

    p {
        font-size: 28px;
        line-height: 1.4;
    }

    ul {
        display: grid;
        gap: 5px;
        padding: 14px;
        border-radius: 20px;
        background: #111111e0;
    }

    li {
        display: flex;
        align-items: center;
        justify-content: space-between;
        padding: 0 12px;
        border-radius: 8px;
        background: linear-gradient(90deg, color-mix(in srgb, var(--color) 55%, #212224) var(--level), #212224 0);
        font-size: 18px;
        font-weight: 600;
        text-transform: capitalize;
    }

    .muted {
        color: #77777c;
    }
}
