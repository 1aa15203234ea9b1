.artwork {
    width: 68%;
}

.artwork .cover {
    scale: 1.4;
    filter: blur(28px) saturate(1.35) brightness(0.85);
}

.plugin {
    display: grid;
    gap: 30px;
    width: 940px;
    padding: 32px 40px;
    border: 2px solid #ffffff1f;
    border-radius: 32px;
    background: linear-gradient(#14151af2, #0b0c10f7);
    box-shadow: 0 30px 80px #000000a0;

    header {
        display: grid;
        grid-template-columns: 1fr auto 1fr;
        align-items: center;
        font-size: 19px;
    }

    h1 {
        font-size: 32px;
        letter-spacing: 0.1em;
        text-transform: uppercase;
    }

    p {
        display: flex;
        gap: 28px;
        padding: 10px 20px;
        border-radius: 12px;
        background: #ffffff10;
        color: #d8d8dc;
    }

    nav {
        display: flex;
        justify-content: end;
        gap: 24px;
        font-weight: 600;
    }

    nav :not(.selected) {
        color: #8e8e93;
    }

    footer {
        display: flex;
        justify-content: space-between;
    }

    .display {
        filter: drop-shadow(0 0 14px color-mix(in srgb, currentColor 55%, transparent));
    }
}

.knob {
    display: grid;
    gap: 3px;
    width: 136px;
    font-size: 19px;
    text-align: center;

    b {
        color: #ffffff;
    }

    span {
        color: #8e8e93;
    }

    circle {
        fill: #212228;
        stroke: #ffffff14;
    }
}

.knob-track {
    stroke: #2c2d34;
    stroke-width: 8;
}

.knob-value {
    stroke-width: 8;
}

.knob-pointer {
    stroke: #ffffff;
    stroke-width: 3.5;
}
