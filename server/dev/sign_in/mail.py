from django.core.mail.backends.console import EmailBackend


class InboxEmailBackend(EmailBackend):
    pass
