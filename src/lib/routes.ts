import type { SafetyTopic } from './help/safetyTopics';

export type TabRoutes = {
  Home: undefined;
  Traffic: undefined;
  Ahead: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: { screen: keyof TabRoutes } | undefined;
  Help: undefined;
  HelpScript: undefined;
  History: undefined;
  Vehicles: undefined;
  VehicleForm: { vehicleId?: string };
  Restriction: { id: string };
  Cameras: undefined;
  Camera: { id: string };
  RestAreas: undefined;
  RestArea: { id: string };
  Sites: undefined;
  Site: { id: string };
  Charges: undefined;
  Contacts: undefined;
  News: undefined;
  NewsItem: { id: string };
  SafetyGuide: undefined;
  SafetyTopic: { topic: SafetyTopic };
  Notifications: undefined;
  About: undefined;
};
