import type { Route } from '@third-exit/core/api';
import { createSimulation, getGuidanceView, isUtterance, stepSimulation } from '@third-exit/core/guidance';

/** Returns what the guidance engine says, with the default settings, until `pointCount` points are passed. */
export function listExpectedPrompts(route: Route, pointCount: number): string[] {
  const texts: string[] = [];
  let simulation = createSimulation(route, { speechRate: 1, isReminderEnabled: true });
  while (getGuidanceView(simulation.guidance).pointsPassed < pointCount) {
    const step = stepSimulation(simulation);
    texts.push(...step.events.filter(isUtterance).map(({ text }) => text));
    simulation = step.simulation;
  }
  return texts;
}
