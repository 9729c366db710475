"""Simulators of the App Store Server API and the Google Play Developer API."""
