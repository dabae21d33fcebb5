export type MapGateway = object
