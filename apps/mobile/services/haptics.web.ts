export function feelSelection(): void {}

export function feelOutcome(): void {}
