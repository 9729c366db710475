"""A stand-in for Meta's OAuth pages and Graph API, written from their documentation."""
