import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  Post,
  Query,
  Redirect,
  UseGuards,
  applyDecorators,
} from '@nestjs/common';
import {
  ApiFoundResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';

import {Account} from '../accounts/account.entity.js';
import {RateLimitGuard} from '../common/rate-limit.guard.js';
import {BearerToken, CurrentAccount, Public} from './auth.decorators.js';
import {
  type ConsentQuery,
  type ConsentResult,
  type SessionDto,
  type SignInRequest,
  consentQuerySchema,
  consentResultSchema,
  sessionSchema,
  signInRequestSchema,
} from './auth.dto.js';
import {ConsentService} from './consent.service.js';
import {SessionsService} from './sessions.service.js';
import {SignInService} from './sign-in.service.js';

/** Helmet's default opener policy would detach a sign-in window from the page that opened it. */
function BrowserRedirect(description: string): MethodDecorator {
  return applyDecorators(
    Redirect(),
    Header('Cross-Origin-Opener-Policy', 'unsafe-none'),
    ApiFoundResponse({description}),
  );
}

@Controller('auth')
export class AuthController {
  constructor(
    private readonly consentService: ConsentService,
    private readonly signInService: SignInService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Get('google/start')
  @Public()
  @UseGuards(RateLimitGuard)
  @BrowserRedirect("To Google's consent page.")
  startConsent(@Query({schema: consentQuerySchema}) query: ConsentQuery): {
    url: string;
  } {
    return {url: this.consentService.createConsentUrl(query)};
  }

  @Get('google/callback')
  @Public()
  @UseGuards(RateLimitGuard)
  @BrowserRedirect(
    'To `redirectUri`, with `state` and either `code` or `error`.',
  )
  completeConsent(
    @Query({schema: consentResultSchema}) result: ConsentResult,
  ): {url: string} {
    return {url: this.consentService.createAppRedirectUrl(result)};
  }

  @Post('google')
  @Public()
  @UseGuards(RateLimitGuard)
  @HttpCode(200)
  @ApiOkResponse({standardSchema: sessionSchema})
  signIn(
    @Body({schema: signInRequestSchema}) request: SignInRequest,
    @BearerToken() sessionToken: string | undefined,
  ): Promise<SessionDto> {
    return this.signInService.signIn(request, sessionToken);
  }

  @Post('revoke')
  @HttpCode(204)
  @ApiNoContentResponse()
  signOut(
    @CurrentAccount() account: Account,
    @BearerToken() sessionToken: string,
  ): Promise<void> {
    return this.sessionsService.endSession(account.id, sessionToken);
  }
}
