openapi: 3.0.3
info:
  title: Daytake API
  version: 1.0.0
paths:
  /health:
    get:
      operationId: getHealth
      description: A view that needs neither a session nor an entitlement.
      tags:
      - health
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    ErrorBody:
      type: object
      required:
      - code
      - message
      - fieldErrors
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
  responses:
    Error:
      description: '401: signed out. 403: no entitlement. 404: not this account''s.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
