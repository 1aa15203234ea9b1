@import "tailwindcss/base";
@import "tailwindcss/components";
@import "tailwindcss/utilities";

/* The development bundler runs in dev/, where Tailwind would not find its configuration. */
@config "./tailwind.config.js";
