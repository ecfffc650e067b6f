import { relations } from 'drizzle-orm';
import { alerts, forecasts } from './alerts';
import { careTasks } from './care';
import { beds, plants, seasons } from './garden';
import { journeys } from './journey';
import { celebrations, missionTallies } from './progress';
import { users } from './users';
import { xpEntries } from './xp';

export const userRelations = relations(users, ({ one, many }) => ({
  journey: one(journeys, { fields: [users.id], references: [journeys.userId] }),
  forecast: one(forecasts, { fields: [users.forecastCellKey], references: [forecasts.cellKey] }),
  seasons: many(seasons),
  beds: many(beds),
  careTasks: many(careTasks),
  alerts: many(alerts),
  xpEntries: many(xpEntries),
  missionTallies: many(missionTallies),
  celebrations: many(celebrations),
}));

export const bedRelations = relations(beds, ({ one, many }) => ({
  user: one(users, { fields: [beds.userId], references: [users.id] }),
  plants: many(plants),
}));

export const plantRelations = relations(plants, ({ one }) => ({
  bed: one(beds, { fields: [plants.bedId], references: [beds.id] }),
}));

export const seasonRelations = relations(seasons, ({ one }) => ({
  user: one(users, { fields: [seasons.userId], references: [users.id] }),
}));

export const careTaskRelations = relations(careTasks, ({ one }) => ({
  user: one(users, { fields: [careTasks.userId], references: [users.id] }),
}));

export const alertRelations = relations(alerts, ({ one }) => ({
  user: one(users, { fields: [alerts.userId], references: [users.id] }),
}));

export const xpEntryRelations = relations(xpEntries, ({ one }) => ({
  user: one(users, { fields: [xpEntries.userId], references: [users.id] }),
}));

export const missionTallyRelations = relations(missionTallies, ({ one }) => ({
  user: one(users, { fields: [missionTallies.userId], references: [users.id] }),
}));

export const celebrationRelations = relations(celebrations, ({ one }) => ({
  user: one(users, { fields: [celebrations.userId], references: [users.id] }),
}));
