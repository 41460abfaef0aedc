export default { testTimeout: 20 * 60_000, transform: {} };
