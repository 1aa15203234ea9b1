/** Tailwind font sizes, each with its line height. */
export const FONT_SIZES = {
    label: ["11px", "14px"],
    caption: ["13px", "18px"],
    body: ["15px", "21px"],
    lead: ["17px", "24px"],
    heading: ["19px", "25px"],
    headline: ["23px", "29px"],
    title: ["30px", "37px"],
    readout: ["46px", "54px"],
    display: ["84px", "96px"],
} as const;
