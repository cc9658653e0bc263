// fiber requires three's CommonJS entry, which calls this Node function when it loads.
process.emitWarning ??= () => {};
