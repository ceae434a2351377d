// Replaces global.css, which only Metro and webpack compile.
export {};
