import type { Command } from 'commander';

export function addFeedsCommands(_desk: Command): void {}
