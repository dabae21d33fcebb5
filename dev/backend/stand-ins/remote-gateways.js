import { deserialize, serialize } from 'node:v8'

// A GATEWAYS_MODULE for the production build. It forwards each call to a GatewayHost, so that a
// benchmark or fault test in another process can observe and disturb it.
function createRemoteGateway(gatewayName, methodNames) {
  async function callMethod(methodName, ...parameters) {
    const url = `${process.env.GATEWAY_HOST_URL}/gateways/${gatewayName}/${methodName}`
    const response = await fetch(url, { method: 'POST', body: serialize(parameters) })
    if (!response.ok) throw new Error(`${gatewayName}.${methodName} returned ${response.status}`)
    return deserialize(Buffer.from(await response.arrayBuffer()))
  }
  return Object.fromEntries(methodNames.map((name) => [name, callMethod.bind(null, name)]))
}

export const mail = createRemoteGateway('mail', ['send'])
export const sms = createRemoteGateway('sms', ['send'])
export const push = createRemoteGateway('push', ['send'])
export const payment = createRemoteGateway('payment', ['create', 'verifyCallback', 'getStatus'])
