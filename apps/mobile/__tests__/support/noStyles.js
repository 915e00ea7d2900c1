// Stands in for global.css, which only Metro and Vite compile.
